<!-- The phone fits this width to its screen. At its own width, it would ignore a double tap. -->
<meta name="viewport" content="width=800" />
<style>
  body {
    margin: 0;
    -webkit-user-select: none;
    user-select: none;
  }

  section {
    position: relative;
    margin: 12px;
    overflow: hidden;
    background: white;
  }

  canvas,
  p {
    position: absolute;
    width: 100%;
    height: 100%;
    margin: 0;
  }

  /* The page's words, which only a screen reader finds. */
  p {
    color: transparent;
    font-size: 8px;
    white-space: pre-line;
  }
</style>
