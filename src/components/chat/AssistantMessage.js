import { HazardBanner } from "../diagnosis/HazardBanner";
import { Bubble } from "./Bubble";
import { DraftCard } from "./DraftCard";
import { MessageLinks } from "./MessageLinks";

export function AssistantMessage({ message }) {
  const { hazards, links, draft } = message;
  // With hazards, the first paragraph is their advice, which the banner shows.
  const paragraphs = message.text.split("\n\n").slice(hazards.length > 0 ? 1 : 0);
  return (
    <>
      <HazardBanner hazards={hazards} />
      {paragraphs.length > 0 && (
        <Bubble author="assistant" text={paragraphs.join("\n\n")}>
          <MessageLinks links={links} />
        </Bubble>
      )}
      {draft && <DraftCard draft={draft} />}
    </>
  );
}
