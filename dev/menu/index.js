import { AccountsSection } from "./AccountsSection";
import { BillingSection } from "./BillingSection";

export const menuSections = [AccountsSection, BillingSection];
