import type { LucideIcon } from "lucide-react-native";
import Activity from "lucide-react-native/icons/activity";
import Moon from "lucide-react-native/icons/moon";
import Trophy from "lucide-react-native/icons/trophy";
import Utensils from "lucide-react-native/icons/utensils";
import Zap from "lucide-react-native/icons/zap";

export const WELLBEING_RATINGS = ["sleepQuality", "soreness", "nutrition", "mentalEnergy"] as const;

export type RatingName = (typeof WELLBEING_RATINGS)[number] | "performance";

export type RatingScale = {
  label: string;
  shortLabel: string;
  icon: LucideIcon;
  /** Every scale starts at 1. */
  maximum: number;
  lowLabel: string;
  highLabel: string;
  valueLabels?: string[];
};

export const RATING_SCALES: Record<RatingName, RatingScale> = {
  sleepQuality: {
    label: "Sleep quality",
    shortLabel: "Sleep",
    icon: Moon,
    maximum: 5,
    lowLabel: "Very poor",
    highLabel: "Excellent",
    valueLabels: ["Very poor", "Restless", "Okay", "Sound", "Excellent"],
  },
  soreness: {
    label: "Soreness",
    shortLabel: "Soreness",
    icon: Activity,
    maximum: 5,
    lowLabel: "None",
    highLabel: "Very sore",
    valueLabels: ["None", "Slight", "Noticeable", "Sore", "Very sore"],
  },
  nutrition: {
    label: "Nutrition",
    shortLabel: "Nutrition",
    icon: Utensils,
    maximum: 5,
    lowLabel: "Very poor",
    highLabel: "Excellent",
    valueLabels: ["Very poor", "Patchy", "Okay", "Well fuelled", "Excellent"],
  },
  mentalEnergy: {
    label: "Mental energy",
    shortLabel: "Energy",
    icon: Zap,
    maximum: 5,
    lowLabel: "Drained",
    highLabel: "Sharp",
    valueLabels: ["Drained", "Low", "Steady", "Good", "Sharp"],
  },
  performance: {
    label: "Performance",
    shortLabel: "Perform.",
    icon: Trophy,
    maximum: 10,
    lowLabel: "Well below",
    highLabel: "My best",
  },
};
