import type { ReactElement } from "react";
import { FieldGroup } from "../ui/FieldGroup";
import { DisplayNameField } from "./DisplayNameField";
import { LevelField } from "./LevelField";
import { SportsFields } from "./SportsFields";

type ProfileFieldsProps = { hasNameAndLevel: boolean };

/** The fields of `useProfileForm`. */
export function ProfileFields({ hasNameAndLevel }: ProfileFieldsProps): ReactElement {
  return (
    <FieldGroup>
      {hasNameAndLevel && (
        <>
          <DisplayNameField />
          <LevelField />
        </>
      )}
      <SportsFields />
    </FieldGroup>
  );
}
