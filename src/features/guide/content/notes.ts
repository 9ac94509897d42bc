import { MIN_INDIRECT_RETENTION_MM, type KennedyClass } from '../../../domain';

// Background that explains the rules. The rules themselves come from the tables in src/domain.

export interface Note {
  readonly title: string;
  readonly text: string;
}

export const CLASS_NOTES: Record<KennedyClass, Note> = {
  I: {
    title: 'A free end on both sides',
    text: 'No tooth stands behind either saddle, so the teeth and the ridges share the load. The ridges yield more than the teeth do, and the denture rotates.',
  },
  II: {
    title: 'A free end on one side',
    text: 'One saddle rests on the ridge. The framework crosses the arch so that the teeth on the other side can steady it.',
  },
  III: {
    title: 'A tooth at each end',
    text: 'Teeth carry the saddle at both ends, as they would a bridge. It does not sink, which makes this the most stable class.',
  },
  IV: {
    title: 'One space across the midline',
    text: 'The saddle lies in front of all its abutments. The longer it is, the more it tips when the patient bites on it.',
  },
};

export const PLACEMENT_CLASS_NOTES: Record<KennedyClass, Note> = {
  I: {
    title: 'One beside each free end',
    text: 'Both clasps lie close to the fulcrum line, where the framework moves least.',
  },
  II: {
    title: 'Beside the free end, and far back opposite',
    text: 'A clasp on the molars of the other side steadies the denture across the arch.',
  },
  III: {
    title: 'At each end, and across the arch',
    text: 'The clasps mark the corners of a wide frame, so that no edge of the denture can lift.',
  },
  IV: {
    title: 'Far back on both sides',
    text: 'Clasps on the molars are out of sight, and have the most leverage against a tipping front saddle.',
  },
};

export const PLACEMENT_NOTES: readonly Note[] = [
  {
    title: 'Hold both sides',
    text: 'A clasp holds only the part of the denture near it. Clasps that are far apart resist tipping best.',
  },
  {
    title: 'Use as few as will do',
    text: 'Position matters more than number. An extra clasp adds little retention and makes one more tooth hard to clean.',
  },
  {
    title: 'Choose strong teeth',
    text: 'Molars, premolars and canines have the roots to take a clasp. An incisor is weak and in full view.',
  },
  {
    title: 'Let the tips oppose each other',
    text: 'Pair buccal with buccal, or lingual with lingual. Moving out of one undercut then pushes the denture further into the other.',
  },
];

export const CLASP_CHOICE_NOTES: readonly Note[] = [
  {
    title: 'Does the tooth border a free end?',
    text: 'A free-end saddle sinks with each bite, so its clasp must release or flex. A bounded saddle stays still, and a simple rigid clasp is best.',
  },
  {
    title: 'Where is the undercut?',
    text: 'Only the tip of an arm is flexible. Choose an arm that ends in the undercut, and give it the rest that it needs.',
  },
  {
    title: 'Is there room for a bar?',
    text: 'A bar crosses the gum. In a shallow vestibule or over a tissue undercut, choose an arm that stays on the tooth.',
  },
  {
    title: 'Will it show?',
    text: 'Near the front, a bar or a fine wire lies closer to the gum and shows less than a cast arm.',
  },
];

export const CLASP_NOTES: readonly Note[] = [
  { title: 'Retention', text: 'A flexible tip lies in the undercut and resists lifting.' },
  { title: 'Support', text: 'A rest keeps the arms at their planned height on the tooth.' },
  {
    title: 'Reciprocation',
    text: 'A rigid part steadies the tooth from the other side while the tip flexes over its bulge.',
  },
  { title: 'Bracing', text: 'The rigid parts resist sideways movement of the denture.' },
  {
    title: 'Encirclement',
    text: 'The parts reach more than halfway round the tooth, so that it cannot slip out.',
  },
  { title: 'Passivity', text: 'Once seated, the clasp puts no force on the tooth.' },
];

export const REST_NOTES: readonly Note[] = [
  {
    title: 'Under every clasp',
    text: 'The rest stops the clasp sinking, so its tip stays in the undercut and off the gum.',
  },
  {
    title: 'At the ends of each space',
    text: 'Rests right beside a bounded saddle carry it like the piers of a bridge. At a free end the rest moves to the far side of the tooth.',
  },
  {
    title: 'Spread around the arch',
    text: 'Like a stool, a framework needs three well-spaced supports. On two teeth, or along one side, it rocks, and another kind of denture may serve better.',
  },
  {
    title: 'With help from the ridge',
    text: 'A long front saddle curves ahead of its rests and acts as a lever. Cover the ridge widely, and hold the denture from the back teeth.',
  },
];

export const MAJOR_CONNECTOR_NOTES: readonly Note[] = [
  {
    title: 'Rigid',
    text: 'A connector that flexes leaves the nearest tooth and ridge to take the whole load.',
  },
  {
    title: 'Clear of the gum margins',
    text: 'Keep the border about 6 mm from them in the upper arch and at least 3 mm in the lower, or carry it up onto the teeth as a plate.',
  },
  {
    title: 'Kind to the tissues',
    text: 'It avoids tori and moving tissue, and has smooth borders that do not trap food.',
  },
];

export const MINOR_CONNECTOR_NOTES: readonly Note[] = [
  {
    title: 'One for every rest and clasp',
    text: 'It is the rigid strut that passes load between the part on the tooth and the rest of the framework.',
  },
  {
    title: 'Between the teeth',
    text: 'It lies in the embrasure, where the tongue notices it least, and crosses the gum margin at a right angle.',
  },
  {
    title: 'Beside a space',
    text: 'It becomes a proximal plate, which slides along a guide plane as the denture is seated.',
  },
];

export const MESHWORK_NOTES: readonly Note[] = [
  {
    title: 'Over every space',
    text: 'Acrylic does not stick to bare metal. It flows through the openings and locks the base and its teeth to the framework.',
  },
  {
    title: 'Raised off the ridge',
    text: 'A small gap lets acrylic pass underneath. At a free end, a tissue stop keeps that gap while the base is processed.',
  },
];

export const FULCRUM_NOTES: readonly Note[] = [
  {
    title: 'Further forward is better',
    text: `A rest on the line or behind it has no leverage. Aim for at least ${MIN_INDIRECT_RETENTION_MM} mm in front, measured at a right angle to the line.`,
  },
  {
    title: 'But on a strong tooth',
    text: 'The incisors are furthest away, but their roots are slender. A canine or premolar is the better compromise.',
  },
  {
    title: 'Biting turns it the other way',
    text: 'The saddle sinks and everything in front of the line rises. A rest simply lifts off its seat, but a cast clasp there would pull on its tooth.',
  },
  {
    title: 'Class III does not need one',
    text: 'A saddle that is held at both ends cannot swing up, so an extra rest would add only bulk.',
  },
];

export const UNDERCUT_NOTES: readonly Note[] = [
  {
    title: 'Survey first',
    text: 'A vertical rod touches the tooth at its widest and traces the survey line. Only a tip below that line can hold, so find the undercut before you choose the clasp.',
  },
  {
    title: 'Depth is measured sideways',
    text: 'It is the gap between the rod and the tooth, not the distance below the line. The tip flexes that far each time the denture goes in or comes out.',
  },
  {
    title: 'Flexibility sets the limit',
    text: 'A longer arm flexes more, which is why a molar can take a deeper cast tip than a premolar. Wrought wire flexes most.',
  },
  {
    title: 'Depth picks only the material',
    text: 'The type of clasp depends on where the undercut lies and on whether the tooth borders a free end.',
  },
];
