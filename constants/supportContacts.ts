export type SupportContact = { name: string; action: string; url: string };

export type SupportRegion = {
  name: string;
  countryCodes: string[];
  helpline: SupportContact;
  emergencyContacts: SupportContact[];
};

function createPhoneContact(name: string, phoneNumber: string): SupportContact {
  return { name, action: `Call ${phoneNumber}`, url: `tel:${phoneNumber.replaceAll(" ", "")}` };
}

export const DEFAULT_SUPPORT_REGION: SupportRegion = {
  name: "Elsewhere",
  countryCodes: [],
  helpline: { name: "Find a helpline near you", action: "findahelpline.com", url: "https://findahelpline.com" },
  emergencyContacts: [],
};

export const SUPPORT_REGIONS: SupportRegion[] = [
  {
    name: "US and Canada",
    countryCodes: ["US", "CA"],
    helpline: createPhoneContact("Crisis line, free and always open", "988"),
    emergencyContacts: [createPhoneContact("Emergency services", "911")],
  },
  {
    name: "UK and Ireland",
    countryCodes: ["GB", "IE"],
    helpline: createPhoneContact("Samaritans, free and always open", "116 123"),
    emergencyContacts: [
      createPhoneContact("Emergency services", "999"),
      createPhoneContact("Emergency services", "112"),
    ],
  },
  {
    name: "Australia",
    countryCodes: ["AU"],
    helpline: createPhoneContact("Lifeline, always open", "13 11 14"),
    emergencyContacts: [createPhoneContact("Emergency services", "000")],
  },
  {
    name: "New Zealand",
    countryCodes: ["NZ"],
    helpline: createPhoneContact("Need to Talk, free and always open", "1737"),
    emergencyContacts: [createPhoneContact("Emergency services", "111")],
  },
  DEFAULT_SUPPORT_REGION,
];
