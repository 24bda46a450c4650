// Stands in for the hls.js that MediaMTX serves. It plays polled JPEG frames, so it needs no video encoder.
window.Hls = class {
  static isSupported() {
    return true
  }

  playingDate = null

  loadSource(playlistUrl) {
    this.frameUrl = new URL('frame.jpg', playlistUrl)
  }

  attachMedia(video) {
    const canvas = Object.assign(document.createElement('canvas'), { width: 960, height: 540 })
    const context = canvas.getContext('2d')
    video.srcObject = canvas.captureStream()
    this.timer = setInterval(async () => {
      const response = await fetch(this.frameUrl, { cache: 'no-store' }).catch(() => null)
      if (!response?.ok) return
      context.drawImage(await createImageBitmap(await response.blob()), 0, 0, canvas.width, canvas.height)
      this.playingDate = new Date()
    }, 333)
  }

  destroy() {
    clearInterval(this.timer)
  }
}
