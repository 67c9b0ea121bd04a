export { OnboardingReminderScreen as default } from "../../components/access/OnboardingReminderScreen";
