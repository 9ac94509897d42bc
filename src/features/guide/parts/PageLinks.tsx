import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CLASP_TABLE, type ClaspType } from '../../../domain';
import {
  createThemedStyles,
  ListGroup,
  ListRow,
  MIN_TOUCH_TARGET_POINTS,
  radii,
  SectionHeader,
  spacing,
  Text,
  Touchable,
} from '../../../ui';
import { getClaspPage, getTopicPage, type GuidePage } from '../content/guidePages';
import { TOPIC_TABLE, type TopicId } from '../content/topicTable';
import { TopicThumbnail } from './TopicThumbnail';

const THUMBNAIL_SIZE_POINTS = 56;

/** `navigate` ignores a repeated call, so a double tap opens one page. */
export function openPage(page: GuidePage): void {
  router.navigate(page.path);
}

interface TopicListProps {
  readonly title: string;
  readonly topicIds: readonly TopicId[];
}

export function TopicList({ title, topicIds }: TopicListProps): ReactElement {
  const styles = useStyles();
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

export function ClaspLinks({ claspTypes }: { claspTypes: readonly ClaspType[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.links}>
      {claspTypes.map((claspType) => (
        <Touchable
          key={claspType}
          role="button"
          aria-label={CLASP_TABLE[claspType].label}
          onPress={() => openPage(getClaspPage(claspType))}
          style={styles.link}
        >
          <Text variant="calloutStrong" color="primary">
            {CLASP_TABLE[claspType].label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: { width: THUMBNAIL_SIZE_POINTS, height: THUMBNAIL_SIZE_POINTS },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  link: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET_POINTS,
    minWidth: MIN_TOUCH_TARGET_POINTS,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
