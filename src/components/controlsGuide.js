const entry = (term, text) => ({ term, text });

/** The Calculator's controls, for the Info page. Those that only some structures have are listed only there. */
export const controlsOf = ({ variables }) =>
  [
    entry(
      'Solve for',
      'Chooses the unknown. Your entries stay, and the result clears. A result never becomes an entry: type it in to use it.',
    ),
    entry(
      'Field colours',
      'Blue is required. Grey is optional, and shows its default if it has one. Green is the result. Red is invalid, and says what is allowed. The small figure is the same value read another way.',
    ),
    entry(
      'US / SI',
      'Converts everything on screen and sets the units for next time. It never solves again: press Calc to use the other system’s constants.',
    ),
    entry(
      'Number pad',
      'Tap a field to open it, and the arrow to hide it. The first key replaces the old value. Backspace edits, and holding it clears the field.',
    ),
    entry(
      'Unit key',
      'Named for the field: in or mm, in² or mm², %, gpm or L/s. It reads the digits just typed in that unit and moves on. For 18 inches, type 18 and press in.',
    ),
    variables.some((variable) => variable.alias) &&
      entry(
        'Depression key',
        'Reads the digits just typed as the depression at the curb, in inches or mm, and fills in the gutter slope. It needs the cross slope and gutter width as inputs.',
      ),
    entry('Next', 'Goes to the next required field.'),
    entry(
      'Calc',
      'Solves. It is off until every blue field is filled and none is invalid. Any edit clears the result.',
    ),
    variables.some((variable) => variable.hasMaterials) && entry('Pick', 'Fills n from a list of materials.'),
    entry('Clear', 'Empties this structure’s fields. Undo brings them back.'),
    entry(
      'Cross-section',
      'Shows where each dimension is measured. After Calc it is drawn from your numbers.',
    ),
    entry('Save', 'Keeps the calculation on this device. Reopen it from Saved, on the home screen.'),
    entry('Report', 'After Calc, previews a one-page PDF to e-mail or share.'),
    entry(
      'Keyboard, in a browser',
      'Digits, point or comma, Backspace and Delete edit. Tab is Next, Enter is Calc, the arrows reach every field, and Escape hides the pad. Type the unit key’s name, as in 24in or 0.5%, or press U; D is the depression key. Fractions and thousands marks are refused.',
    ),
  ].filter(Boolean);
