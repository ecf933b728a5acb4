import { AccountsSection } from "./AccountsSection";

export const menuSections = [AccountsSection];
