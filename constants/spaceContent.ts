export const REFLECT_LINE = "A loss is information, not identity.";

export const ADJUSTMENTS = [
  "Breathe out before you begin.",
  "Let your shoulders drop.",
  "Start slower than you want to.",
  "Look up and take it all in.",
  "After a mistake, think “next”.",
  "Be your own best teammate.",
];

export const RECONNECT_PROMPTS = [
  "What made you fall for this sport?",
  "Who first believed you could do this?",
  "What would you miss most if you stopped tomorrow?",
  "When did you last lose track of time in training?",
  "What would your younger self admire in you now?",
  "Which part would you still do if nobody watched?",
  "What does your sport give you that nothing else does?",
  "Who do you want to tell first after a good day?",
  "Which sound of your sport do you love most?",
  "When do you feel most like yourself out there?",
  "What has a hard day taught you that a win never could?",
  "Who has this sport brought into your life?",
  "What do you want teammates and rivals to remember?",
  "What does it feel like when everything clicks?",
  "Which ordinary session do you still think about?",
  "What are you still curious to find out?",
  "Where were you when it first felt like yours?",
  "What gets you out of the door on a cold morning?",
  "Which rival are you grateful for?",
  "What can your body do now that once seemed impossible?",
  "What do you love about the moment before the start?",
  "Who might be watching you and deciding to try?",
  "What will you keep long after your last result?",
  "If today were only for joy, what would you do?",
];
