/** A forum post: the 36 built-in materials, three unknown ones and a solvent. */
export const FORTY_ROW_FORMULA = `Chypre study

Top:
Bergamot FCF 110
Lemon 20
Sweet orange 15
Grapefruit 10
Dihydromyrcenol 20
Petitgrain 12
Lavender 10
Pink pepper 6
Cardamom 4
cis-3-Hexenol 10% 5
Aldehyde C-12 MNA 10% 6
Heart:
Hedione 130
Linalool 25
Phenethyl alcohol 35
Rose absolute 8
Jasmine absolute 6
Ylang-ylang 7
Alpha-isomethyl ionone 30
Geranium 10
Clove bud 4
Cinnamon bark 6
Helional 12
Base:
Iso E Super 150
Benzyl salicylate 50
Cedarwood Virginia 25
Sandalwood 15
Patchouli 40
Vetiver 20
Labdanum absolute 10
Benzoin Siam 10
Frankincense 6
Vanillin 5
Coumarin 10
Oakmoss absolute 14
Ambroxan 10
Galaxolide 40
Ethylene brassylate 45
Cashmeran 4
Habanolide 15
DPG 10`;
