export { SubstitutionsScreen as default } from '../../../src/screens/substitutions/SubstitutionsScreen';
