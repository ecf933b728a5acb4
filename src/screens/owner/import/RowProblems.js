import { useTranslation } from "react-i18next";

import { Banner, ListCard, ListRow, Text } from "../../../components/common";

/** @param {{problems: {row: number, column: string, code: string, value: string}[], problemCount: number}} props.details */
export function RowProblems({ details: { problems, problemCount } }) {
  const { t } = useTranslation();
  const unlistedCount = problemCount - problems.length;
  return (
    <>
      <Banner tone="error" message={t("import.problems.summary", { count: problemCount })} />
      <ListCard>
        {problems.map(({ row, column, code, value }) => (
          <ListRow
            key={`${row} ${code}`}
            title={t("import.problems.location", { row, column })}
            subtitle={t(`import.problems.${code}`, { value })}
          />
        ))}
      </ListCard>
      {unlistedCount > 0 && (
        <Text variant="secondary" align="center">
          {t("import.more", { count: unlistedCount })}
        </Text>
      )}
    </>
  );
}
