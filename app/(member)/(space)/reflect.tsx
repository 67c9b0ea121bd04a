export { ReflectScreen as default } from "../../../components/space/ReflectScreen";
