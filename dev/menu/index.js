import { AccountsSection } from "./AccountsSection";
import { BillingSection } from "./BillingSection";
import { LedgerSection } from "./LedgerSection";

export const menuSections = [AccountsSection, BillingSection, LedgerSection];
