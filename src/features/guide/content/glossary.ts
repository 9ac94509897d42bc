import type { Note } from './notes';

/** In alphabetical order. */
const DEFINITIONS: Readonly<Record<string, string>> = {
  Abutment: 'A tooth that supports or retains the denture.',
  'Bar clasp':
    'A clasp whose arm reaches the undercut from the gum side. Also called gingivally approaching or infrabulge.',
  'Bounded space': 'A space with a natural tooth at each end.',
  Bracing: 'Resistance to sideways movement, given by the rigid parts of the framework.',
  Buccal: 'Towards the cheek.',
  Cingulum: 'The bulge on the lingual surface of a front tooth, near the gum.',
  'Circumferential clasp':
    'A clasp whose arm reaches the undercut from the biting side of the survey line. Also called occlusally approaching or suprabulge.',
  'Direct retainer':
    'A part that grips an abutment and resists removal of the denture, usually a clasp.',
  Distal: 'Away from the midline, along the arch.',
  Embrasure: 'The V-shaped opening around the contact between two neighbouring teeth.',
  Framework: 'The metal casting that joins the connectors, rests, clasps and meshwork.',
  'Free end': 'A space with no abutment behind it. Also called a distal extension.',
  'Fulcrum line': 'The axis about which a denture with a free end tends to rotate.',
  'Guide plane': 'A tooth surface made parallel to the path of insertion.',
  'Indirect retainer':
    'A rest across the fulcrum line from a free-end saddle, which helps the clasps to stop that saddle lifting.',
  Lingual: 'Towards the tongue. In the upper arch, also called palatal.',
  'Major connector': 'The rigid bar, strap or plate that joins the two sides of the denture.',
  Meshwork: 'The open metal lattice that anchors the acrylic of a saddle.',
  Mesial: 'Towards the midline, along the arch.',
  'Minor connector': 'A strut that joins a rest or clasp to the major connector or the meshwork.',
  Modification: 'Any space other than those that decide the Kennedy class.',
  Occlusal: 'On the biting surface of a back tooth.',
  'Path of insertion':
    'The direction in which the denture moves from first touching the teeth to fully seated.',
  'Proximal plate': 'A minor connector that lies against the guide plane beside a space.',
  Reciprocation: 'Steadying a tooth against the push of a clasp tip as it passes over the bulge.',
  Rest: 'A rigid part that sits in a prepared seat on a tooth and gives support.',
  Retention: 'Resistance to movement away from the teeth and ridge.',
  Ridge: 'The bone and its covering mucosa that remain after teeth are lost.',
  RPA: 'Rest, proximal plate and Akers arm.',
  RPD: 'Removable partial denture.',
  RPI: 'Rest, proximal plate and I-bar.',
  Saddle:
    'The part that covers the ridge and carries the replacement teeth. Also called the denture base.',
  Support: 'Resistance to movement towards the teeth and ridge.',
  'Survey line':
    'The line around the widest part of a tooth for one path of insertion. Also called the height of contour.',
  Surveyor: 'The instrument that marks survey lines and measures undercuts on a cast.',
  'Tissue stop':
    'A small foot under free-end meshwork that holds it off the cast while the acrylic is processed.',
  Torus:
    'A harmless bony lump under thin mucosa, in the mid-palate or on the lingual side of the lower jaw. Plural: tori.',
  Undercut: 'The part of a tooth between the survey line and the gum.',
  Vestibule: 'The trough between the gum and the cheek or lip. Also called the sulcus.',
  'Wrought wire': 'Drawn wire that is bent to shape. It is more flexible than a cast arm.',
};

/** Returns the entries whose term contains `query`, then those whose definition does. */
export function searchGlossary(query: string): Note[] {
  const containsQuery = (text: string): boolean =>
    text.toLowerCase().includes(query.trim().toLowerCase());
  const entries = Object.entries(DEFINITIONS).map(([title, text]) => ({ title, text }));
  return [
    ...entries.filter(({ title }) => containsQuery(title)),
    ...entries.filter(({ title, text }) => !containsQuery(title) && containsQuery(text)),
  ];
}
