import { selectLiveEntity } from '../database/recordQueries';
import { selectEarlierTerms } from '../database/suggestionQueries';
import { appendCommonTerms } from '../domain/suggestions';
import { normalizeText } from '../domain/text';

/** Suggests the angler's earlier entries, then built-in ones. */
export function createSuggestionService({ notebook }) {
  return {
    /** Returns every term of a kind of listRigTerms. The kind "color" includes lure colors. */
    async listTerms(kind) {
      const storedKinds = kind === 'color' ? ['color', 'lureColor'] : [kind];
      return appendCommonTerms(kind, await notebook.read((connection) => selectEarlierTerms(connection, storedKinds)));
    },

    /** Returns the component from which a description term came, or null for a built-in term or a deleted rig. */
    async findComponent(type, { key, rigId }) {
      const rig = rigId && (await notebook.read((connection) => selectLiveEntity(connection, 'rig', rigId)));
      const isSource = (component) => component.type === type && normalizeText(component.description) === key;
      return rig?.components.find(isSource) ?? null;
    },
  };
}
