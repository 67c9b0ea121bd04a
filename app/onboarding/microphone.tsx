export { OnboardingMicrophoneScreen as default } from "../../components/access/OnboardingMicrophoneScreen";
