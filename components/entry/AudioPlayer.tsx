import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../constants/theme";
import { usePlayback } from "../../hooks/usePlayback";
import type { LocalEntry } from "../../types/journal";
import { formatDuration } from "../../utils/dates";
import { IconBadge } from "../ui/IconBadge";
import { Notice } from "../ui/Notice";
import { Spinner } from "../ui/Spinner";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { Waveform } from "../ui/Waveform";

/** Shown until the server has measured the recording. */
const FLAT_LEVELS = Array.from({ length: 40 }, () => 0);

type AudioPlayerProps = { entry: LocalEntry };

export function AudioPlayer({ entry }: AudioPlayerProps): ReactElement {
  const { isPlaying, positionSec, toggleAction, error } = usePlayback(entry);
  const levels = entry.waveform?.map((percent) => percent / 100) ?? FLAT_LEVELS;

  return (
    <>
      <View style={styles.player}>
        <Touchable
          aria-label={isPlaying ? "Pause recording" : "Play recording"}
          aria-busy={toggleAction.isBusy}
          onPress={() => toggleAction.run()}
          style={styles.button}
        >
          {toggleAction.isBusy ? <Spinner /> : <IconBadge icon={isPlaying ? Pause : Play} size={sizes.touchTarget} />}
        </Touchable>
        <View style={styles.waveform}>
          <Waveform levels={levels} height={28} barWidth={3} progress={positionSec / entry.durationSec} />
        </View>
        <Text variant="caption" color="textSecondary" style={styles.time}>
          {formatDuration(positionSec > 0 ? positionSec : entry.durationSec)}
        </Text>
      </View>
      {error && <Notice {...error} />}
    </>
  );
}

const styles = StyleSheet.create({
  player: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  button: { alignItems: "center", justifyContent: "center" },
  waveform: { flex: 1 },
  time: { fontVariant: ["tabular-nums"] },
});
