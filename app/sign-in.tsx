export { SignInScreen as default } from "../components/access/SignInScreen";
