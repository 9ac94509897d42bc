// Tests use the preview's generator, so Node can replay a round that the browser generated.
export { createSeededRandom } from '../../dev/seededRandom';
