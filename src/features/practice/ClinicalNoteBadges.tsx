import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';

import { listClinicalNotes, type Dentition } from '../../domain';
import { Badge } from '../../ui';

export function ClinicalNoteBadges({ dentition }: { dentition: Dentition }): ReactElement[] {
  return listClinicalNotes(dentition).map((note) => (
    <Badge key={note} label={note} tone="tip" icon={Stethoscope} />
  ));
}
