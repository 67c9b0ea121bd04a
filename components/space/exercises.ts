import Compass from "lucide-react-native/icons/compass";
import Crosshair from "lucide-react-native/icons/crosshair";
import Waves from "lucide-react-native/icons/waves-horizontal";

export const EXERCISES = [
  { route: "/reflect", title: "Reflect", description: "Sit with a tough loss for a minute", icon: Waves },
  { route: "/reset", title: "Reset", description: "Choose one small adjustment", icon: Crosshair },
  { route: "/reconnect", title: "Reconnect", description: "Remember why you compete", icon: Compass },
];
