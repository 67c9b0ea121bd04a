export const LEVELS = ["recreational", "amateur", "semi-pro", "pro"] as const;
