import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Screen, ScreenHeader, SectionHeader } from '../../ui';
import { getTopicPage } from './content/guidePages';
import { TOPIC_TABLE, type TopicId } from './content/topicTable';
import { CLOSE_UP_ASPECT_RATIO } from './parts/Drawing';
import { TileGrid } from './parts/Tiles';
import { TopicList } from './parts/TopicList';
import { TopicThumbnail } from './parts/TopicThumbnail';

const INTERACTIVE_TOPIC_IDS: readonly TopicId[] = ['fulcrum-line', 'undercut'];

export function GuideIndexScreen(): ReactElement {
  const interactiveTiles = INTERACTIVE_TOPIC_IDS.map((topicId) => ({
    page: getTopicPage(topicId),
    summary: TOPIC_TABLE[topicId].summary,
    drawing: <TopicThumbnail topicId={topicId} style={styles.drawing} />,
  }));
  return (
    <Screen scrollable header={<ScreenHeader title="Guide" onBack={router.back} />}>
      <SectionHeader title="Try it" />
      <TileGrid tiles={interactiveTiles} />
      <TopicList title="Classify the arch" topicIds={['classes', 'applegate']} />
      <TopicList
        title="Know the parts"
        topicIds={['rests', 'clasps', 'major-connectors', 'minor-connectors']}
      />
      <TopicList title="Plan the design" topicIds={['clasp-choice', 'clasp-placement']} />
      <TopicList title="Look it up" topicIds={['glossary']} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  drawing: { aspectRatio: CLOSE_UP_ASPECT_RATIO },
});
