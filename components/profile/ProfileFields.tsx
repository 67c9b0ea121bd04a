import type { ReactElement } from "react";
import type { ProfileForm } from "../../hooks/profile/useProfileForm";
import { FieldGroup } from "../ui/FieldGroup";
import { DisplayNameField } from "./DisplayNameField";
import { LevelField } from "./LevelField";
import { SportsFields } from "./SportsFields";

type ProfileFieldsProps = { form: ProfileForm; hasNameAndLevel: boolean };

export function ProfileFields({ form, hasNameAndLevel }: ProfileFieldsProps): ReactElement {
  return (
    <FieldGroup>
      {hasNameAndLevel && (
        <>
          <DisplayNameField field={form.getField("displayName")} />
          <LevelField field={form.getField("level")} />
        </>
      )}
      <SportsFields primaryField={form.getField("primarySport")} secondaryField={form.getField("secondarySports")} />
    </FieldGroup>
  );
}
