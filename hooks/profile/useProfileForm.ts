import type { z } from "zod/v3";
import { profileFormSchema } from "../../constants/formSchemas";
import { useAccount } from "../../context/MemberContext";
import { useForm, type Form } from "../useForm";

export type ProfileForm = Form<z.input<typeof profileFormSchema>, z.output<typeof profileFormSchema>>;

export function useProfileForm(): ProfileForm {
  const { user, application } = useAccount();

  return useForm(profileFormSchema, {
    displayName: user.displayName ?? "",
    level: user.level ?? "",
    primarySport: user.primarySport ?? application?.sport ?? "",
    secondarySports: user.secondarySports,
  });
}
