const NO_RESULT = 'No result reported';

/**
 * Notes one fix as somebody looking over the maintainer's shoulder would: from
 * the screens and the taps alone, with none of the app's rules.
 */
export class Witness {
  /** Taps that "Previous step" takes back have `undoable` set. */
  #notes = [];
  /** The author's own words in the fix's entry. */
  text = '';
  isDeleted = false;

  saw(line) {
    this.#notes.push({ lines: [line] });
  }

  answered(line) {
    this.#notes.push({ lines: [line], undoable: true });
  }

  reported(action, fixed) {
    const corrected = this.#takenBackHere(action);
    this.#notes = this.#notes.filter((note) => !corrected.includes(note));
    const lines = [
      `${action.title} · ${fixed ? 'Fixed and tested' : 'Not fixed'}`,
    ];
    this.#notes.push({ lines, undoable: true, action, fixed });
  }

  /** Escalated, or opened another action. */
  left({ kind, action }, opened) {
    const isAtWork = kind === 'action' || kind === 'result';
    const isLeftOpen =
      isAtWork &&
      action.id !== opened?.id &&
      this.#takenBackHere(action).length === 0;
    const lines = isLeftOpen ? [`${action.title} · ${NO_RESULT}`] : [];
    this.#notes.push({ lines, undoable: true });
  }

  steppedBack(screen) {
    const index = this.#notes.findLastIndex(({ undoable }) => undoable);
    if (index < 0) return;
    const { action } = this.#notes[index];
    const rest = action
      ? [{ lines: [`${action.title} · ${NO_RESULT}`], takenBack: action }]
      : [];
    this.#notes.splice(index, 1, ...rest);
    if (screen.kind === 'escalation')
      this.saw('Escalated to support · Taken back');
  }

  #takenBackHere(action) {
    return this.#notes
      .slice(this.#notes.findLastIndex(({ undoable }) => undoable) + 1)
      .filter(({ takenBack }) => takenBack?.id === action.id);
  }

  /** Action ids with whether they fixed the fault, in the order of the taps. */
  get results() {
    return this.#notes.flatMap(({ action, fixed }) =>
      action ? [[action.id, fixed]] : [],
    );
  }

  pathAt({ kind, action }) {
    return [
      ...this.#notes.flatMap(({ lines }) => lines),
      ...(kind === 'action' || kind === 'result'
        ? [`Corrective action: ${action.title}`]
        : []),
      ...(kind === 'escalation' ? ['Escalated to support'] : []),
    ];
  }
}
