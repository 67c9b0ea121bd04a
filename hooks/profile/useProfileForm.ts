import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { profileFormSchema } from "../../constants/formSchemas";
import { useAccount } from "../../context/MemberContext";

type ProfileForm = UseFormReturn<z.input<typeof profileFormSchema>, unknown, z.output<typeof profileFormSchema>>;

export function useProfileForm(): ProfileForm {
  const { user, application } = useAccount();

  return useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: {
      displayName: user.displayName ?? "",
      level: user.level ?? "",
      primarySport: user.primarySport ?? application?.sport ?? "",
      secondarySports: user.secondarySports,
    },
  });
}
