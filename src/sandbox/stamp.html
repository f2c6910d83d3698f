<meta name="viewport" content="width=device-width, initial-scale=1" />
<style>
  canvas {
    position: fixed;
    inset: 0;
    width: 100%;
    height: 100%;
    object-fit: contain;
  }
</style>
