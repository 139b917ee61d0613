#!/bin/sh
# Renders the bitmap icons from icon.svg. Needs rsvg-convert (librsvg) and ImageMagick.
# Android 8 and later use the vectors in android/app/src/main/res/drawable, which repeat its shapes.
set -eu
cd "$(dirname "$0")/../.."

work_directory=$(mktemp -d)
trap 'rm -r "$work_directory"' EXIT
square="$work_directory/square.png"
rounded="$work_directory/rounded.png"

rsvg-convert assets/icon/icon.svg --output "$square"
convert "$square" \( -size 1024x1024 xc:black -fill white -draw 'roundrectangle 0,0 1023,1023 230,230' \) \
  -alpha off -compose CopyOpacity -composite "$rounded"

# The App Store rejects an icon with an alpha channel.
catalog=ios/Ambitus/Images.xcassets
convert "$square" -alpha off -strip "PNG24:$catalog/AppIcon.appiconset/AppIcon.png"
convert "$rounded" -resize 192x192 -strip "PNG32:$catalog/LaunchLogo.imageset/LaunchLogo@2x.png"
convert "$rounded" -resize 288x288 -strip "PNG32:$catalog/LaunchLogo.imageset/LaunchLogo@3x.png"

for density_size in mdpi:48 hdpi:72 xhdpi:96 xxhdpi:144 xxxhdpi:192; do
  size=${density_size#*:}
  inner_size=$((size * 11 / 12))
  convert "$rounded" -resize "${inner_size}x$inner_size" -background none -gravity center \
    -extent "${size}x$size" -strip "PNG32:android/app/src/main/res/mipmap-${density_size%:*}/ic_launcher.png"
done
convert "$square" -resize 512x512 -strip PNG32:android/app/src/main/ic_launcher-playstore.png
