#!/usr/bin/env bash
# Renders the raster app icons from icon.svg. Requires rsvg-convert and ImageMagick.
set -euo pipefail
cd "$(dirname "$0")"

# The App Store rejects an icon that has an alpha channel.
rsvg-convert --width 1024 icon.svg |
  convert - -alpha off -strip PNG24:../ios/Phin/Images.xcassets/AppIcon.appiconset/AppIcon.png

# Android 7 has no adaptive icons and applies no mask.
for density_and_size in mdpi:48 hdpi:72 xhdpi:96 xxhdpi:144 xxxhdpi:192; do
  rsvg-convert --width 1024 icon.svg |
    convert - -alpha set \( -size 1024x1024 xc:none -draw 'circle 512,512 512,24' \) -compose DstIn -composite \
      -resize "${density_and_size#*:}" -strip "PNG32:../android/app/src/main/res/mipmap-${density_and_size%:*}/ic_launcher.png"
done
