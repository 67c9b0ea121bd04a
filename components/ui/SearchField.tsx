import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { TextField } from "./TextField";

type SearchFieldProps = { label: string; value: string; onChangeText: (text: string) => void; autoFocus?: boolean };

export function SearchField({ label, ...props }: SearchFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      placeholder={label}
      icon={Search}
      isLabelHidden
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}
