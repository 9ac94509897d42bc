import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListGroup, ListRow, SectionHeader } from '../../../ui';
import { getTopicPage } from '../content/guidePages';
import { TOPIC_TABLE, type TopicId } from '../content/topicTable';
import { openPage } from '../openPage';
import { TopicThumbnail } from './TopicThumbnail';

const THUMBNAIL_SIZE_POINTS = 56;

interface TopicListProps {
  readonly title: string;
  readonly topicIds: readonly TopicId[];
}

export function TopicList({ title, topicIds }: TopicListProps): ReactElement {
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {topicIds.map((topicId) => (
          <ListRow
            key={topicId}
            title={TOPIC_TABLE[topicId].title}
            description={TOPIC_TABLE[topicId].summary}
            leading={<TopicThumbnail topicId={topicId} style={styles.thumbnail} />}
            showChevron
            onPress={() => openPage(getTopicPage(topicId))}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE_POINTS, height: THUMBNAIL_SIZE_POINTS },
});
