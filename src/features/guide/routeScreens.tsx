import { router, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';

import { CLASP_TYPES, MAJOR_CONNECTOR_TYPES, REST_SURFACES, RULE_IDS } from '../../domain';
import { MessageState, Screen, ScreenHeader } from '../../ui';
import { getClaspPage, getConnectorPage, getRestPage, getTopicPage } from './content/guidePages';
import { RULE_PAGES } from './content/rulePages';
import { TOPIC_IDS } from './content/topicTable';
import { GuidePageScreen } from './GuidePageScreen';

/** Returns the route parameter `name`, or undefined unless it is one of `validValues`. */
function useRouteParameter<Value extends string>(
  name: string,
  validValues: readonly Value[],
): Value | undefined {
  const parameters = useLocalSearchParams();
  return validValues.find((value) => value === parameters[name]);
}

/** Unlike the app's own not-found screen, it keeps the stack, which may hold a round in progress. */
function PageNotFoundScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Guide" onBack={router.back} />}>
      <MessageState
        icon={BookOpen}
        title="Page not found"
        message="The guide has no page at this link. Its contents list every topic."
        action={{ label: 'Open the contents', onPress: () => router.replace('/guide') }}
      />
    </Screen>
  );
}

export function GuideTopicScreen(): ReactElement {
  const topicId = useRouteParameter('topicId', TOPIC_IDS);
  return topicId ? <GuidePageScreen page={getTopicPage(topicId)} /> : <PageNotFoundScreen />;
}

export function GuideClaspScreen(): ReactElement {
  const claspType = useRouteParameter('claspType', CLASP_TYPES);
  return claspType ? <GuidePageScreen page={getClaspPage(claspType)} /> : <PageNotFoundScreen />;
}

export function GuideRestScreen(): ReactElement {
  const surface = useRouteParameter('surface', REST_SURFACES);
  return surface ? <GuidePageScreen page={getRestPage(surface)} /> : <PageNotFoundScreen />;
}

export function GuideConnectorScreen(): ReactElement {
  const connectorType = useRouteParameter('connectorType', MAJOR_CONNECTOR_TYPES);
  return connectorType ? (
    <GuidePageScreen page={getConnectorPage(connectorType)} />
  ) : (
    <PageNotFoundScreen />
  );
}

export function GuideRuleScreen(): ReactElement {
  const ruleId = useRouteParameter('ruleId', RULE_IDS);
  return ruleId ? (
    <GuidePageScreen page={RULE_PAGES[ruleId]} ruleId={ruleId} />
  ) : (
    <PageNotFoundScreen />
  );
}
