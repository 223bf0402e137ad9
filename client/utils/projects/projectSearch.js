/** A shorter list of projects has no search field. */
export const MIN_SEARCHABLE_PROJECT_COUNT = 7;

// Combining accents, apostrophes and periods.
const IGNORED_CHARACTERS = /[\u0300-\u036f'‘’.]/g;

const normalizeText = (text) => text.normalize("NFD").replace(IGNORED_CHARACTERS, "").toLowerCase();

/** The `projects` whose name and address together contain every word of `searchText`. */
export function findMatchingProjects(projects, searchText) {
  const words = normalizeText(searchText).split(/[\s,]+/);
  return projects.filter(({ name, address }) => {
    const projectText = normalizeText(`${name} ${address ?? ""}`);
    return words.every((word) => projectText.includes(word));
  });
}
