export { ResetScreen as default } from "../../../components/space/ResetScreen";
