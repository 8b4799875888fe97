"""Writes the backbone as ONNX with 4-bit weights that the runtime unpacks to 8-bit integers when it loads the model.

Weights are rounded with GPTQ (Frantar et al., 2022): each rounding error is made up for by the weights still to come.
"""

import numpy as np
import onnx
import torch
from onnx import helper, numpy_helper
from torch import nn

from backbone import Backbone
from dataset import SIDE, WORK, split, square, tensor

# Within ±64, because x86 processors without VNNI overflow on larger weights.
FINE = torch.arange(-64.0, 65)
# Sixteen levels spaced for bell-shaped weights.
COARSE = torch.tensor([-64.0, -47, -36, -27, -20, -14, -8, -3, 3, 8, 14, 20, 27, 36, 47, 64])
# Errors in the first layer grow the most, so it gets the bytes that are left.
FINE_LAYERS = 1


def nearest(values, levels):
    return levels[torch.bucketize(values.contiguous(), (levels[1:] + levels[:-1]) / 2)]


def round_weights(weight, inputs, levels):
    hessian = inputs.T.double() @ inputs.double()
    order = hessian.diag().argsort(descending=True)
    hessian = hessian[order][:, order] + 0.01 * hessian.diag().mean() * torch.eye(len(order))
    spread = torch.linalg.cholesky(torch.linalg.inv(hessian), upper=True).float()
    weight = weight[:, order].clone()

    scales = torch.stack([weight.abs().amax(1) * share / 64 + 1e-12 for share in np.linspace(0.4, 1, 9)]).float()
    errors = [((nearest(weight / s[:, None], levels) * s[:, None] - weight) / spread.diag()).square().sum(1) for s in scales]
    scale = scales.gather(0, torch.stack(errors).argmin(0)[None])[0]

    columns = (weight / scale[:, None]).T.contiguous()
    for index in range(len(columns)):
        rounded = nearest(columns[index], levels)
        columns[index + 1 :].addr_(spread[index, index + 1 :], (rounded - columns[index]) / spread[index, index])
        columns[index] = rounded
    return columns[order.argsort()], scale


class IntegerProduct(torch.autograd.Function):
    """Exports as the pattern that the runtime fuses into one 8-bit matrix product."""

    @staticmethod
    def forward(_, x, weight, scale):
        return x @ weight.float() * scale

    @staticmethod
    def symbolic(g, x, weight, scale):
        rounded, step, zero = g.op("DynamicQuantizeLinear", x, outputs=3)
        product = g.op("Cast", g.op("MatMulInteger", rounded, weight, zero), to_i=onnx.TensorProto.FLOAT)
        sizes = [*x.type().sizes()[:-1], weight.type().sizes()[1]]
        return g.op("Mul", product, g.op("Mul", step, scale)).setType(x.type().with_sizes(sizes))


class IntegerLinear(nn.Module):
    """Rounds its weights on first use, for the inputs that the rounded layers before it really give."""

    def __init__(self, linear, levels):
        super().__init__()
        self.exact, self.bias, self.levels = linear.weight.data, linear.bias, levels

    def forward(self, x):
        if not hasattr(self, "weight"):
            weight, scale = round_weights(self.exact, x.flatten(0, 1), self.levels)
            self.register_buffer("weight", weight.to(torch.int8))
            self.register_buffer("scale", scale)
        return IntegerProduct.apply(x, self.weight, self.scale) + self.bias


def pack_pairs(graph):
    """Stores two 4-bit weights in each byte, and looks them up in a table of all 256 pairs."""
    levels = COARSE.numpy().astype(np.int8)
    graph.initializer.append(numpy_helper.from_array(np.stack([levels.repeat(16), np.tile(levels, 16)], 1), "pairs"))
    for stored in list(graph.initializer):
        name, weight = stored.name, numpy_helper.to_array(stored)
        if name.endswith(".weight") and weight.dtype == np.int8 and np.isin(weight, levels).all():
            codes = np.searchsorted(levels, weight).astype(np.uint8).reshape(-1, 2)
            stored.CopyFrom(numpy_helper.from_array(codes[:, 0] * 16 + codes[:, 1], f"{name}.packed"))
            graph.initializer.append(numpy_helper.from_array(np.array(weight.shape), f"{name}.shape"))
            for node in [
                helper.make_node("Reshape", [f"{name}.pairs", f"{name}.shape"], [name]),
                helper.make_node("Gather", ["pairs", f"{name}.index"], [f"{name}.pairs"]),
                helper.make_node("Cast", [f"{name}.packed"], [f"{name}.index"], to=onnx.TensorProto.INT32),
            ]:
                graph.node.insert(0, node)


backbone = Backbone()
for depth, layer in enumerate(backbone.layers):
    for parent in (layer.attention, layer.mlp):
        for name, child in parent.named_children():
            if isinstance(child, nn.Linear):
                setattr(parent, name, IntegerLinear(child, FINE if depth < FINE_LAYERS else COARSE))

photos = tensor([square(path, SIDE) for path in split("train")[:128]])
with torch.no_grad():
    backbone(photos)
path = WORK / "backbone.onnx"
torch.onnx.export(backbone, photos[:1], path, dynamo=False, opset_version=18, input_names=["photo"], output_names=["tokens"])
model = onnx.load(path)
pack_pairs(model.graph)
onnx.save(model, path)
