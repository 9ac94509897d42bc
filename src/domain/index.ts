export * from './dentition/archCoordinates';
export * from './dentition/dentition';
export * from './dentition/notation';
export * from './dentition/teeth';
export * from './dentition/undercuts';

export * from './kennedy/analyzeArch';
export * from './kennedy/applegateRules';
export * from './kennedy/classifyArch';
export * from './kennedy/explainClassification';
export * from './kennedy/molarOptions';
export * from './kennedy/spans';

export * from './framework/applyEdit';
export * from './framework/claspLayout';
export * from './framework/claspPlan';
export * from './framework/claspSelection';
export * from './framework/claspTable';
export * from './framework/componentLabels';
export * from './framework/components';
export * from './framework/design';
export * from './framework/edits';
export * from './framework/explainComponent';
export * from './framework/fulcrumLine';
export * from './framework/generateFramework';
export * from './framework/indirectRetention';
export * from './framework/majorConnectorSelection';
export * from './framework/majorConnectorTable';
export * from './framework/minorConnectors';
export * from './framework/placement';
export * from './framework/restPlan';
export * from './framework/restSeats';
export * from './framework/restTable';
export * from './framework/schemas';

export * from './check/assessComponent';
export * from './check/checkDesign';
export * from './check/findings';
export * from './check/ruleTable';

export * from './practice/random';
export * from './practice/topics';
