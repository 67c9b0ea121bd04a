export { EarlierWeeksScreen as default } from "../../components/insights/EarlierWeeksScreen";
