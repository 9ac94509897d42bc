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

export * from './framework/components';
export * from './framework/design';
export * from './framework/schemas';

export * from './practice/random';
