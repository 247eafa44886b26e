import {
  createGroupPredicates,
  selectConditionGroups,
  selectLureColorGroups,
  selectSpeciesTotals,
} from '../database/patternQueries';
import { selectSessionPage } from '../database/sessionListQueries';
import { createPatternSections } from '../domain/patterns';
import { assertUnrestricted, findFeatureRestriction, UPGRADE_REASONS } from '../domain/plan';

/** Summarizes the angler's sessions. Each method rejects with PlanLimitError on the free plan. */
export function createPatternService({ notebook }) {
  const readPatternData = (task) =>
    notebook.read((connection) => {
      assertUnrestricted(findFeatureRestriction(notebook.isPremium(), UPGRADE_REASONS.patterns));
      return task(connection);
    });

  return {
    /** Returns `{ sessionCount, sections }`: the count of all sessions, and the result of createPatternSections. */
    getPatterns: (depthUnit) =>
      readPatternData(async (connection) => {
        const speciesTotals = await selectSpeciesTotals(connection);
        const groups = [
          ...(await selectConditionGroups(connection, depthUnit)),
          ...(await selectLureColorGroups(connection)),
        ];
        return {
          sessionCount: speciesTotals.reduce((sum, { sessionCount }) => sum + sessionCount, 0),
          sections: createPatternSections(speciesTotals, groups),
        };
      }),

    /** Returns a page of the sessions behind a statement, like listSessions. depthUnit is that of getPatterns. */
    listStatementSessions: ({ statement, depthUnit, cursor = null }) =>
      readPatternData((connection) =>
        selectSessionPage(connection, createGroupPredicates(statement, depthUnit), cursor),
      ),
  };
}
