export { OnboardingSportsScreen as default } from "../../components/access/OnboardingSportsScreen";
