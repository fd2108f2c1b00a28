export {
  addMember,
  buySubscription,
  endSubscription,
  newEmail,
} from '../../dev/builders/members';
export { addReport } from '../../dev/builders/reports';
export * from '../../dev/builders/setup';
export { BLANK_TAGS } from '../../dev/demo/places';
export * from './actions';
export * from './backend';
export * from './phone';
