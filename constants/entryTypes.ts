import type { LucideIcon } from "lucide-react-native";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import Leaf from "lucide-react-native/icons/leaf";
import Trophy from "lucide-react-native/icons/trophy";
import type { EntryType } from "../api/types";

export const ENTRY_TYPES: EntryType[] = ["training", "competition", "recovery"];

export const ENTRY_TYPE_DETAILS: Record<EntryType, { label: string; description: string; icon: LucideIcon }> = {
  training: { label: "Training", description: "Practice, drills or the gym", icon: Dumbbell },
  competition: { label: "Competition", description: "A match, race or event", icon: Trophy },
  recovery: { label: "Recovery", description: "Rest, rehab or an easy day", icon: Leaf },
};
