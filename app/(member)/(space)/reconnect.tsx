export { ReconnectScreen as default } from "../../../components/space/ReconnectScreen";
