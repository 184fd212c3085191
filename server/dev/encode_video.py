"""Encodes PNG frames as H.264: `python -m dev.encode_video FRAME_DIRECTORY FRAME_RATE OUTPUT_PATH`."""

import sys
from pathlib import Path

import av
from natsort import natsorted
from PIL import Image


def encode_video(frame_directory: Path, frame_rate: int, output_path: Path) -> None:
    frame_paths = natsorted(frame_directory.glob("*.png"))
    with av.open(output_path, "w", options={"movflags": "faststart"}) as container:
        # PyAV converts RGB with the BT.601 matrix, which players must be told.
        options = {"crf": "22", "tune": "animation", "x264-params": "colormatrix=smpte170m"}
        stream = container.add_stream("h264", rate=frame_rate, options=options)
        stream.cctx.width, stream.cctx.height = Image.open(frame_paths[0]).size
        stream.cctx.pix_fmt = "yuv420p"
        for frame_path in frame_paths:
            container.mux(stream.encode(av.VideoFrame.from_image(Image.open(frame_path))))
        container.mux(stream.encode())


if __name__ == "__main__":
    encode_video(Path(sys.argv[1]), int(sys.argv[2]), Path(sys.argv[3]))
