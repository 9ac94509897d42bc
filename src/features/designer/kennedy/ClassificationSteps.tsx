import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  explainClassification,
  getKennedyLabel,
  listApplegateSteps,
  listMolarOptions,
  type ApplegateStep,
} from '../../../domain';
import { Badge, Card, ListGroup, SectionHeader, spacing, SwitchRow, Text } from '../../../ui';
import type { Editor } from '../editor/useEditor';
import { createMolarToggleEdit } from './molarOptionEdit';

/** Applies each of Applegate's rules to the dentition, and offers the molar options. */
export function ClassificationSteps({ editor }: { editor: Editor }): ReactElement {
  const { design, notation, commitEdits } = editor;
  const { dentition } = design;
  const molarOptions = listMolarOptions(dentition, notation);
  return (
    <>
      <Card tone="primary" style={styles.summary}>
        <Text variant="heading" color="primary">
          {getKennedyLabel(dentition)}
        </Text>
        <Text variant="callout">{explainClassification(dentition, notation)}</Text>
      </Card>
      <SectionHeader title="Applegate’s rules for this case" />
      <ListGroup>
        {listApplegateSteps(dentition, notation).map((step) => (
          <StepRow key={step.ruleNumber} {...step} />
        ))}
      </ListGroup>
      {molarOptions.length > 0 && (
        <>
          <SectionHeader title="Molars that change the result" />
          <ListGroup>
            {molarOptions.map((option) => (
              <SwitchRow
                key={option.position}
                label={option.label}
                description={option.description}
                checked={option.enabled}
                onChange={() => commitEdits([createMolarToggleEdit(option)])}
                style={styles.option}
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}

function StepRow({ ruleNumber, rule, outcome }: ApplegateStep): ReactElement {
  const isApplied = outcome !== null;
  return (
    <View accessible style={styles.step}>
      <Badge
        label={String(ruleNumber)}
        tone={isApplied ? 'primary' : 'neutral'}
        style={styles.ruleNumber}
      />
      <View style={styles.stepText}>
        <Text variant="calloutStrong" color={isApplied ? 'text' : 'textSecondary'}>
          {rule}
        </Text>
        <Text variant="callout" color={isApplied ? 'primary' : 'textSecondary'}>
          {outcome ?? 'Does not apply here.'}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  step: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  ruleNumber: { minWidth: spacing.xxl },
  stepText: { flex: 1 },
  option: { paddingVertical: spacing.md },
});
