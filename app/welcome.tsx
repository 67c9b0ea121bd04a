export { WelcomeScreen as default } from "../components/access/WelcomeScreen";
