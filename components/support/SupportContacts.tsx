import { getLocales } from "expo-localization";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactElement } from "react";
import { DEFAULT_SUPPORT_REGION, SUPPORT_REGIONS, type SupportRegion } from "../../constants/supportContacts";
import { Chip } from "../ui/Chip";
import { ChipGroup } from "../ui/ChipGroup";
import { Text } from "../ui/Text";
import { TextButton } from "../ui/TextButton";
import { ContactCard } from "./ContactCard";

function getDeviceRegion(): SupportRegion {
  const countryCode = getLocales()[0].regionCode ?? "";
  return SUPPORT_REGIONS.find((region) => region.countryCodes.includes(countryCode)) ?? DEFAULT_SUPPORT_REGION;
}

type SupportContactsProps = { isEmergencyOnly?: boolean };

export function SupportContacts({ isEmergencyOnly = false }: SupportContactsProps): ReactElement {
  const [region, setRegion] = useState(getDeviceRegion);
  const [isChoosingRegion, setIsChoosingRegion] = useState(false);

  return (
    <>
      {!isEmergencyOnly && <ContactCard contact={region.helpline} tone="space" />}
      {region.emergencyContacts.map((contact) => (
        <ContactCard key={contact.url} contact={contact} tone="danger" />
      ))}
      {region.emergencyContacts.length === 0 && (
        <Text>If you are in danger right now, call your local emergency number.</Text>
      )}

      {isChoosingRegion ? (
        <ChipGroup>
          {SUPPORT_REGIONS.map((option) => (
            <Chip
              key={option.name}
              role="radio"
              label={option.name}
              isSelected={option === region}
              onPress={() => setRegion(option)}
            />
          ))}
        </ChipGroup>
      ) : (
        <TextButton
          label={`${region.name} · Change region`}
          color="textSecondary"
          align="flex-start"
          trailingIcon={ChevronDown}
          onPress={() => setIsChoosingRegion(true)}
        />
      )}
    </>
  );
}
