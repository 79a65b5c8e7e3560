export {IdNumberField, useIdNumberError} from './components/IdNumberField';
export {OnboardingNavigator, SignInNavigator} from './navigators';
