from PIL import ExifTags, Image


def build_exif(orientation):
    """Return EXIF data with `orientation`, a camera make and a GPS position."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Make] = "Phone maker"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (37.0, 33.0, 59.0)}
    return exif.tobytes()
