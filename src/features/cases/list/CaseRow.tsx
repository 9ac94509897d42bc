import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ARCH_LABELS } from '../../../domain';
import type { CaseSummary } from '../../../storage';
import {
  Badge,
  IconButton,
  PressableCard,
  spacing,
  Text,
  useHasLargeText,
  type Tone,
} from '../../../ui';
import { openDesigner } from '../caseNavigation';
import { useCaseDraftStore } from '../drafts/CaseDraftProvider';
import { useConfirmedDeletion } from '../useConfirmedDeletion';
import { CaseThumbnail } from './CaseThumbnail';
import type { DesignLoader } from './createDesignLoader';
import { formatEditedDate } from './formatEditedDate';
import { SwipeToDelete } from './SwipeToDelete';

interface CaseDescription {
  readonly details: string;
  readonly badge: { readonly label: string; readonly tone: Tone };
}

export function getDisplayName({ name }: CaseSummary): string {
  return name === '' ? 'Unnamed case' : name;
}

function describeCase(summary: CaseSummary, todayMs: number): CaseDescription {
  if (!summary.isReadable) {
    return {
      details: 'Damaged data',
      badge: { label: 'Unreadable', tone: 'warning' },
    };
  }
  return {
    details: `${ARCH_LABELS[summary.arch]} · ${formatEditedDate(summary.updatedAt, todayMs)}`,
    badge: { label: summary.kennedyLabel, tone: summary.hasKennedyClass ? 'primary' : 'neutral' },
  };
}

function useHasFailedSave(caseId: string): boolean {
  const store = useCaseDraftStore();
  return useSyncExternalStore(store.subscribe, () =>
    store.listFailedCases().some(({ id }) => id === caseId),
  );
}

interface CaseRowProps {
  readonly summary: CaseSummary;
  readonly todayMs: number;
  readonly loadDesign: DesignLoader;
  readonly onOpenMenu: (summary: CaseSummary) => void;
}

export function CaseRow({
  summary: listedSummary,
  todayMs,
  loadDesign,
  onOpenMenu,
}: CaseRowProps): ReactElement {
  const confirmDeletion = useConfirmedDeletion();
  const hasLargeText = useHasLargeText();
  const hasFailedSave = useHasFailedSave(listedSummary.id);
  // An invalid tooth or component row is only found when the design loads.
  const [unreadableCaseId, setUnreadableCaseId] = useState<string | null>(null);
  const summary: CaseSummary =
    listedSummary.id === unreadableCaseId ? { ...listedSummary, isReadable: false } : listedSummary;
  const name = getDisplayName(summary);
  const { details, badge } = describeCase(summary, todayMs);
  const label = `${name}, ${badge.label}, ${details}${hasFailedSave ? ', unsaved changes' : ''}`;

  return (
    <View style={styles.row}>
      <SwipeToDelete gestureId={`swipe-${summary.id}`} onDelete={() => confirmDeletion(summary)}>
        {(isSwiping) => (
          <>
            <PressableCard
              aria-label={label}
              disabled={isSwiping}
              dimWhenDisabled={false}
              onPress={() => openDesigner(summary.id)}
              onLongPress={() => onOpenMenu(summary)}
              style={[styles.card, !hasLargeText && styles.horizontalCard]}
            >
              <CaseThumbnail
                summary={summary}
                loadDesign={loadDesign}
                onUnreadableChange={setUnreadableCaseId}
              />
              <View style={!hasLargeText && styles.texts}>
                <Text variant="bodyStrong" align="left" numberOfLines={2} style={styles.name}>
                  {name}
                </Text>
                <Text variant="caption" color="textSecondary">
                  {details}
                </Text>
                <View style={styles.badges}>
                  <Badge {...badge} />
                  {hasFailedSave && (
                    <Badge label="Unsaved changes" tone="error" icon={CircleAlert} />
                  )}
                </View>
              </View>
            </PressableCard>
            <IconButton
              icon={EllipsisVertical}
              label={`Options for ${name}`}
              color="textSecondary"
              onPress={() => onOpenMenu(summary)}
              style={styles.menuButton}
            />
          </>
        )}
      </SwipeToDelete>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  card: { gap: spacing.md, padding: spacing.md },
  horizontalCard: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  name: { marginRight: spacing.xl },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.sm },
  // A sibling of the card, because screen readers cannot reach a button inside another button.
  menuButton: { position: 'absolute', top: spacing.xs, right: 0 },
});
