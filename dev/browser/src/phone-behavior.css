/*
 * On a phone, an inactive screen keeps its layout and is not drawn. In a browser, the stack hides one with
 * `display: none`, so FlashList measures rows of height 0 and mounts all of them, and the tab navigator keeps
 * painting inactive tabs behind the active one. This rule gives both the behaviour of a phone.
 */
[aria-hidden='true'][style*='display: none'],
[style*='z-index: -1'] > [aria-hidden='true'] {
  display: flex !important;
  content-visibility: hidden;
  /* A preloaded screen is the last child of its stack. */
  z-index: -1 !important;
}

/* On a phone, only inputs and `selectable` text take a selection. Both override this rule. */
body {
  user-select: none;
}
