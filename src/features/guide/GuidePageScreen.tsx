import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RuleId } from '../../domain';
import { Screen, ScreenHeader, spacing, Text } from '../../ui';
import type { GuidePage } from './content/guidePages';
import type { TopicId } from './content/topicTable';
import { FulcrumPage } from './fulcrum/FulcrumPage';
import { ClaspChoicePage } from './pages/ClaspChoicePage';
import { ClaspPlacementPage } from './pages/ClaspPlacementPage';
import { ApplegatePage, ClassesPage } from './pages/classificationPages';
import { ComponentDetails } from './pages/ComponentDetails';
import { GlossaryPage } from './pages/GlossaryPage';
import { MinorConnectorsPage } from './pages/MinorConnectorsPage';
import { MistakeFigure } from './pages/MistakeFigure';
import { ClaspsPage, MajorConnectorsPage, RestsPage } from './pages/overviewPages';
import { TopicList } from './parts/TopicList';
import { UndercutPage } from './undercut/UndercutPage';

const TOPIC_CONTENT: Record<TopicId, ReactElement> = {
  'fulcrum-line': <FulcrumPage />,
  undercut: <UndercutPage />,
  classes: <ClassesPage />,
  applegate: <ApplegatePage />,
  rests: <RestsPage />,
  clasps: <ClaspsPage />,
  'major-connectors': <MajorConnectorsPage />,
  'minor-connectors': <MinorConnectorsPage />,
  'clasp-choice': <ClaspChoicePage />,
  'clasp-placement': <ClaspPlacementPage />,
  glossary: <GlossaryPage />,
};

interface GuidePageScreenProps {
  readonly page: GuidePage;
  /** Starts the page with a worked example of this rule. */
  readonly ruleId?: RuleId;
}

export function GuidePageScreen({ page, ruleId }: GuidePageScreenProps): ReactElement {
  return (
    <Screen
      scrollable
      contentStyle={styles.content}
      header={<ScreenHeader title={ruleId ? 'Learn more' : page.title} onBack={router.back} />}
    >
      {ruleId && (
        <>
          <MistakeFigure ruleId={ruleId} />
          <Text role="heading" variant="heading" style={styles.pageTitle}>
            {page.title}
          </Text>
        </>
      )}
      {page.type === 'topic' ? TOPIC_CONTENT[page.topicId] : <ComponentDetails page={page} />}
      {page.relatedTopicIds.length > 0 && (
        <TopicList title="Read next" topicIds={page.relatedTopicIds} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
  pageTitle: { marginTop: spacing.md, paddingHorizontal: spacing.xs },
});
