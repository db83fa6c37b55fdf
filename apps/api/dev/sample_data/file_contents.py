"""Generates valid files, so that the repository needs no binary samples."""

import struct
import zlib

from daybranch.core.units import MEGABYTE

PNG_SIGNATURE = b"\x89PNG\r\n\x1a\n"
PNG_BIT_DEPTH = 8
PNG_COLOR_TYPE_RGB = 2
STRIPE_WIDTH_PX = 200
IMAGE_HEIGHT_PX = 640


def build_pdf(title: str, size_megabytes: float) -> bytes:
    """Returns one page that shows `title`. White space pads it to a realistic size."""
    page_text = f"BT /F1 24 Tf 72 740 Td ({title}) Tj ET"
    objects = [
        "<< /Type /Catalog /Pages 2 0 R >>",
        "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
        "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources 5 0 R >>",
        f"<< /Length {len(page_text)} >>\nstream\n{page_text}\nendstream",
        "<< /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >>",
    ]
    body = f"%PDF-1.4\n{' ' * int(size_megabytes * MEGABYTE)}\n"
    cross_references = f"xref\n0 {len(objects) + 1}\n0000000000 65535 f \n"
    for number, definition in enumerate(objects, start=1):
        cross_references += f"{len(body):010} 00000 n \n"
        body += f"{number} 0 obj\n{definition}\nendobj\n"
    trailer = f"trailer\n<< /Size {len(objects) + 1} /Root 1 0 R >>\nstartxref\n{len(body)}\n"
    return f"{body}{cross_references}{trailer}%%EOF\n".encode("ascii")


def build_striped_png(hex_colors: list[str]) -> bytes:
    width_px = STRIPE_WIDTH_PX * len(hex_colors)
    header = struct.pack(">IIBBxxx", width_px, IMAGE_HEIGHT_PX, PNG_BIT_DEPTH, PNG_COLOR_TYPE_RGB)
    scanline = b"\0" + b"".join(bytes.fromhex(color) * STRIPE_WIDTH_PX for color in hex_colors)
    return (
        PNG_SIGNATURE
        + _build_png_chunk(b"IHDR", header)
        + _build_png_chunk(b"IDAT", zlib.compress(scanline * IMAGE_HEIGHT_PX))
        + _build_png_chunk(b"IEND", b"")
    )


def _build_png_chunk(chunk_type: bytes, data: bytes) -> bytes:
    return len(data).to_bytes(4) + chunk_type + data + zlib.crc32(chunk_type + data).to_bytes(4)
