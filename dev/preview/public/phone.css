html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* Phones draw no focus ring, and their scroll bars take no width. */
input,
:focus-visible {
  outline: none;
}

/* On a phone, the scroll view keeps a focused field's label and error message in view. */
input {
  scroll-margin-block: 64px;
}

* {
  scrollbar-width: none;
}

/*
 * A desktop browser resolves env(safe-area-inset-*) to 0. An element that asks for the insets gets
 * those of a phone instead: a small one with a status bar only, or a large one with a notch.
 */
[style*='safe-area-inset-top'] {
  padding: 20px 0 0 !important;

  @media (min-height: 700px) {
    padding: 47px 0 34px !important;
  }

  @media (orientation: landscape) {
    padding: 0 47px 21px !important;
  }
}
