import {
  CLASP_TABLE,
  MAJOR_CONNECTOR_TABLE,
  REST_TABLE,
  type ClaspType,
  type ComponentDescription,
  type MajorConnectorType,
  type RestSurface,
} from '../../../domain';
import type { ExampleDefinition } from '../examples/buildExample';
import {
  CLASP_EXAMPLES,
  MAJOR_CONNECTOR_EXAMPLES,
  REST_EXAMPLES,
} from '../examples/componentExamples';
import { listClaspFacts, type Fact } from './claspFacts';
import { RELATED_TOPICS, TOPIC_TABLE, type TopicId } from './topicTable';

interface BasePage {
  readonly path: string;
  readonly title: string;
  readonly relatedTopicIds: readonly TopicId[];
}

interface TopicPage extends BasePage {
  readonly type: 'topic';
  readonly topicId: TopicId;
}

export interface ComponentPage extends BasePage {
  readonly type: 'clasp' | 'rest' | 'majorConnector';
  readonly definition: ComponentDescription;
  readonly example: ExampleDefinition;
  readonly facts?: readonly Fact[];
}

export type GuidePage = TopicPage | ComponentPage;

export function getTopicPage(topicId: TopicId): GuidePage {
  return {
    type: 'topic',
    topicId,
    path: `/guide/${topicId}`,
    title: TOPIC_TABLE[topicId].title,
    relatedTopicIds: RELATED_TOPICS[topicId],
  };
}

export function getClaspPage(claspType: ClaspType): ComponentPage {
  return {
    type: 'clasp',
    path: `/guide/clasp/${claspType}`,
    title: CLASP_TABLE[claspType].label,
    relatedTopicIds: ['clasp-choice', 'undercut', 'clasps'],
    definition: CLASP_TABLE[claspType],
    example: CLASP_EXAMPLES[claspType],
    facts: listClaspFacts(claspType),
  };
}

export function getRestPage(surface: RestSurface): ComponentPage {
  return {
    type: 'rest',
    path: `/guide/rest/${surface}`,
    title: REST_TABLE[surface].label,
    relatedTopicIds: ['rests', 'fulcrum-line'],
    definition: REST_TABLE[surface],
    example: REST_EXAMPLES[surface],
  };
}

export function getConnectorPage(connectorType: MajorConnectorType): ComponentPage {
  return {
    type: 'majorConnector',
    path: `/guide/connector/${connectorType}`,
    title: MAJOR_CONNECTOR_TABLE[connectorType].label,
    relatedTopicIds: ['major-connectors', 'minor-connectors'],
    definition: MAJOR_CONNECTOR_TABLE[connectorType],
    example: MAJOR_CONNECTOR_EXAMPLES[connectorType],
  };
}
